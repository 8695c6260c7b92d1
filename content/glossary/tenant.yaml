term: Tenant
definition: >-
  One customer, such as a company or a team, in an app that keeps many customers' data in the same
  tables. Each query must be limited to the current tenant's rows.
