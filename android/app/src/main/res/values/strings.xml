<resources>
    <string name="app_name">Terminal</string>
    <string name="complication_label">Running sessions</string>
    <string name="tile_description">Running sessions and the latest output</string>
    <string name="tile_new">New</string>
    <string name="tile_open">Open</string>
    <!-- Shown until JavaScript has run in this process. -->
    <string name="none_running">0 running</string>
</resources>
