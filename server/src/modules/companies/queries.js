export function listCompanies(db) {
    return db.selectFrom('companies').selectAll().orderBy('name').execute();
}
