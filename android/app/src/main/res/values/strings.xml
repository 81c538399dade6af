<resources>
    <string name="app_name">Line Tracker</string>
</resources>
