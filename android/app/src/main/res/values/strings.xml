<resources>
    <string name="app_name">Plinthbook</string>
</resources>
