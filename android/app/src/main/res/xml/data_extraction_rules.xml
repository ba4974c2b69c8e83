<?xml version="1.0" encoding="utf-8"?>
<!--
  allowBackup="false" turns cloud backup off. From Android 12 it may not stop a direct transfer to
  the user's new phone. That takes the user database only: the settings describe this phone's index.
-->
<data-extraction-rules>
    <device-transfer>
        <include domain="database" path="user.db" />
    </device-transfer>
</data-extraction-rules>
