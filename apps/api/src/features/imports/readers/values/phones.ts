import { normalizePhone } from '@portal/domain';
import { memoize } from 'es-toolkit/function';

const US_PHONE = /^(?:\+?1[ .-]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;
const SAMPLE_LINE_NUMBER = '0000';

/**
 * Returns a faster equivalent of `normalizePhone`, which takes longer than the rest of a row. The
 * area code and exchange decide whether a US number is valid, so each pair is checked only once.
 */
export function createPhoneReader(country: string): (text: string) => string | undefined {
  const normalizeSample = memoize((prefix: string) =>
    normalizePhone(prefix + SAMPLE_LINE_NUMBER, 'US'),
  );
  return (text) => {
    const [, areaCode = '', exchange = '', lineNumber] = US_PHONE.exec(text) ?? [];
    const sample = country === 'US' && lineNumber && normalizeSample(areaCode + exchange);
    // Other countries share the prefix +1, and some of their rules depend on further digits.
    if (!sample || sample.startsWith('+')) return normalizePhone(text, country);
    return sample.slice(0, -SAMPLE_LINE_NUMBER.length) + lineNumber;
  };
}
