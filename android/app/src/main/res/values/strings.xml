<resources>
    <string name="app_name">Wardtally</string>
</resources>
