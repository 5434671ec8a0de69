<resources>
    <string name="app_name">Foredue</string>
</resources>
