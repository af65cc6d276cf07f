import { type Chart, getFullName } from '@portal/domain';
import { Link } from 'react-router';
import cellClasses from '../../ui/cell.module.css';
import type { DateFormatter } from '../../wording/use-date-formatter';

export function PatientCell({ patient, formatter }: { patient: Chart; formatter: DateFormatter }) {
  return (
    <>
      <Link to={`/patients/${patient.id}`} className={cellClasses.link}>
        {getFullName(patient)}
      </Link>
      <div className={cellClasses.detail}>
        Born {formatter.formatPlainDate(patient.dateOfBirth)}
      </div>
    </>
  );
}
