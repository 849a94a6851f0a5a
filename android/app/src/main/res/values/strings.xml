<resources>
    <string name="app_name">Drive Thru</string>
</resources>
