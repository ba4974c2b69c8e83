<resources>
    <string name="app_name">Fitoteca</string>
</resources>
