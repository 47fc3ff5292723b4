"""Reads the diary for the web view. The rules here mirror the app's `src/domain`."""
