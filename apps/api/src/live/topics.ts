export type Topic = `thread:${string}` | `practice:${string}` | `access:${string}`;

export function getThreadTopic(threadId: string): Topic {
  return `thread:${threadId}`;
}

export function getPracticeTopic(practiceId: string): Topic {
  return `practice:${practiceId}`;
}

/** Publishing here makes every socket of an account or key repeat its access check. */
export function getAccessTopic(actorId: string): Topic {
  return `access:${actorId}`;
}
