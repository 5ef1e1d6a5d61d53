<resources>
    <color name="accent">#4DD6FF</color>
    <color name="window_background">#0B0C0E</color>
</resources>
