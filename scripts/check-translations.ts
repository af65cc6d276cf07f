import { DEFAULT_LANGUAGE, LANGUAGES } from '@portal/domain';
import { CATALOGS } from '../apps/patient/src/locales/catalogs';
import { compareCatalogs } from './compare-catalogs';

for (const language of LANGUAGES) {
  for (const problem of compareCatalogs(CATALOGS[DEFAULT_LANGUAGE], CATALOGS[language])) {
    process.stderr.write(`locales/${language}: ${problem}\n`);
    process.exitCode = 1;
  }
}
