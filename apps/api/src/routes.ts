import { patientAppointmentRoutes } from './features/appointments/patient-routes';
import { staffAppointmentRoutes } from './features/appointments/staff-routes';
import { patientAuthRoutes, staffAuthRoutes } from './features/auth/routes';
import { patientHomeRoutes } from './features/home/patient-routes';
import { patientMessageRoutes, threadSocketRoute } from './features/messages/patient-routes';
import { staffMessageRoutes } from './features/messages/staff-routes';
import { patientFamilyRoutes } from './features/patients/patient-routes';
import { staffPatientRoutes } from './features/patients/staff-routes';
import { practiceSocketRoute, staffPracticeRoutes } from './features/practices/staff-routes';
import { patientPreregistrationRoutes } from './features/preregistration/patient-routes';
import { staffPreregistrationRoutes } from './features/preregistration/staff-routes';
import { patientProviderRoutes } from './features/providers/patient-routes';
import { staffProviderRoutes } from './features/providers/staff-routes';
import { systemRoutes } from './features/system/routes';

export const routes = [
  ...patientAuthRoutes,
  ...patientFamilyRoutes,
  ...patientHomeRoutes,
  ...patientProviderRoutes,
  ...patientAppointmentRoutes,
  ...patientPreregistrationRoutes,
  ...patientMessageRoutes,

  ...staffAuthRoutes,
  ...staffPatientRoutes,
  ...staffProviderRoutes,
  ...staffAppointmentRoutes,
  ...staffPreregistrationRoutes,
  ...staffMessageRoutes,
  ...staffPracticeRoutes,

  ...systemRoutes,
];

export const socketRoutes = [threadSocketRoute, practiceSocketRoute];
