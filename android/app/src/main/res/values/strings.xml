<resources>
  <string name="app_name">Cardiac Arrest Record</string>
</resources>