<?xml version="1.0" encoding="utf-8"?>
<!-- API 30 and lower. An include rule excludes every other file. -->
<full-backup-content>
    <include domain="file" path="backup/install-id" />
</full-backup-content>
