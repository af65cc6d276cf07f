import type { DemographicsInput, FieldChange } from '@portal/domain';
import type { FieldPathByValue } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';

interface FieldInput extends TextInputProps {
  name: FieldPathByValue<DemographicsInput, string>;
}

/** Each field's form path, keyboard and autofill hints. */
export function getFieldInputs(country: string): Record<FieldChange['field'], FieldInput> {
  // On Android, React Native maps `address-line1` to the region and `address-line2` to the city.
  const isAndroid = Platform.OS === 'android';
  return {
    line1: { name: 'address.line1', autoComplete: isAndroid ? 'street-address' : 'address-line1' },
    line2: {
      name: 'address.line2',
      autoComplete: isAndroid ? 'postal-address-extended' : 'address-line2',
    },
    city: {
      name: 'address.city',
      autoComplete: isAndroid ? 'postal-address-locality' : undefined,
      textContentType: 'addressCity',
    },
    region: {
      name: 'address.region',
      autoComplete: isAndroid ? 'postal-address-region' : undefined,
      textContentType: 'addressState',
    },
    postalCode: {
      name: 'address.postalCode',
      autoComplete: 'postal-code',
      autoCapitalize: 'characters',
      inputMode: country === 'US' ? 'numeric' : 'text',
    },
    phone: { name: 'phone', autoComplete: 'tel', inputMode: 'tel' },
    email: { name: 'email', autoComplete: 'email', autoCapitalize: 'none', inputMode: 'email' },
    insurer: { name: 'insurer', autoComplete: 'off' },
    memberId: { name: 'memberId', autoComplete: 'off', autoCapitalize: 'characters' },
    groupNumber: { name: 'groupNumber', autoComplete: 'off', autoCapitalize: 'characters' },
    policyHolder: { name: 'policyHolder', autoComplete: 'name' },
    holderRelationship: { name: 'holderRelationship', autoComplete: 'off' },
  };
}
