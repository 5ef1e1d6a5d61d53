<resources>
    <color name="accent">#0066CC</color>
    <color name="brand">#0066CC</color>
    <color name="window_background">#F2F4F7</color>
</resources>
