/** What a table on the real server holds for this account. */
export async function serverRows(table, account) {
  const { accountId } = account.session.state.getState();
  const { rows } = await globalThis.serverDatabase.query(
    `select * from ${table} where user_id = $1`,
    [accountId],
  );

  return rows;
}
