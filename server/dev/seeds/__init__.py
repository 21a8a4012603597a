"""Sample data. A module here may define either function, each taking a `SeededCompany`:

`seed_configuration` runs for every company, then `seed_activity` adds history where requested.
"""
