const EMERGENCY_PHRASES = [/chest\s+pain/i, /suicid/i];

export function isPossibleEmergency(body: string): boolean {
  return EMERGENCY_PHRASES.some((phrase) => phrase.test(body));
}
