<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. Only the user database is backed up. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
</full-backup-content>
