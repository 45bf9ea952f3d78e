<resources>
    <string name="app_name">Tap70</string>
</resources>
