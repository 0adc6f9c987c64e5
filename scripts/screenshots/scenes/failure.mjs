export const scenes = [{ name: 'failure-database', query: 'library=empty&database=broken' }]
