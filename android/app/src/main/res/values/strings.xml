<resources>
    <string name="app_name">Molwright</string>
</resources>
