<resources>
    <string name="app_name">Trip Planner</string>
</resources>
