/** Marks the address of `account` as verified. Returns a reader of the mail that it receives. */
export async function createVerifiedMailbox(api, account) {
  await api.queryRows('update accounts set email_verified_at = $1 where id = $2', [
    api.clock.getInstant(),
    account.session.user.id,
  ]);
  let readCount = 0;

  /** Runs due jobs, and returns what the address has received since the previous call. */
  async function receiveMails() {
    await api.runDueJobs();
    const mails = api.sentMails.filter(({ to }) => to === account.email).slice(readCount);
    readCount += mails.length;
    return mails;
  }

  // Discards the sign-up's own mail.
  await receiveMails();
  const receiveSubjects = async () => (await receiveMails()).map((mail) => mail.subject);
  return { receiveMails, receiveSubjects };
}
