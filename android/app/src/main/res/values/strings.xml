<resources>
    <string name="app_name">Noonbell</string>
</resources>
