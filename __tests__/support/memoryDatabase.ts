import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

/** A real SQLite database with the interface of SqliteConnection. */
export async function openMemoryDatabase() {
  const database = new (await sqlJs).Database();
  return {
    execAsync: async sql => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => {
      const rows = [];
      database.each(sql, params, row => rows.push(row));
      return rows;
    },
  };
}
