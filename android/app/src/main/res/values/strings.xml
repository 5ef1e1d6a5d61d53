<resources>
    <string name="app_name">Riverpost</string>
</resources>
