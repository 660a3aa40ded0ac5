<resources>
  <string name="app_name">Match Coach</string>
</resources>