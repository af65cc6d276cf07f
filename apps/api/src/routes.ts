import { patientAccountRoutes, staffAccountRoutes } from './features/account/routes';
import { patientAppointmentRoutes } from './features/appointments/patient-routes';
import { staffAppointmentRoutes } from './features/appointments/staff-routes';
import { patientAuditRoutes } from './features/audit/patient-routes';
import { staffAuditRoutes } from './features/audit/staff-routes';
import { patientAuthRoutes, staffAuthRoutes } from './features/auth/routes';
import { patientBroadcastRoutes } from './features/broadcasts/patient-routes';
import { staffBroadcastRoutes } from './features/broadcasts/staff-routes';
import { staffBulkInviteRoutes } from './features/bulk-invites/staff-routes';
import { patientDataExportRoutes } from './features/data-export/patient-routes';
import { patientDiscountCardRoutes } from './features/discount-card/patient-routes';
import { staffDiscountCardRoutes } from './features/discount-card/staff-routes';
import { patientDocumentRoutes } from './features/documents/patient-routes';
import { staffDocumentRoutes } from './features/documents/staff-routes';
import { patientEarlierTimeRoutes } from './features/earlier-times/patient-routes';
import { staffEarlierTimeRoutes } from './features/earlier-times/staff-routes';
import { familyRoutes } from './features/family/patient-routes';
import { patientGuardianshipRoutes } from './features/guardianship/patient-routes';
import { patientHomeRoutes } from './features/home/patient-routes';
import { staffImportRoutes } from './features/imports/staff-routes';
import { patientMessageRoutes, threadSocketRoute } from './features/messages/patient-routes';
import { staffMessageRoutes } from './features/messages/staff-routes';
import { patientNotificationRoutes } from './features/notifications/patient-routes';
import { patientFamilyRoutes } from './features/patients/patient-routes';
import { staffPatientRoutes } from './features/patients/staff-routes';
import { managerPracticeRoutes } from './features/practices/manager-routes';
import { practiceSocketRoute, staffPracticeRoutes } from './features/practices/staff-routes';
import { patientPreregistrationRoutes } from './features/preregistration/patient-routes';
import { staffPreregistrationRoutes } from './features/preregistration/staff-routes';
import { patientProviderRoutes } from './features/providers/patient-routes';
import { staffProviderRoutes } from './features/providers/staff-routes';
import { patientQueueRoutes, queueSocketRoute } from './features/queue/patient-routes';
import { staffQueueRoutes } from './features/queue/staff-routes';
import { staffReportRoutes } from './features/reports/staff-routes';
import { systemRoutes } from './features/system/routes';
import { patientTwoStepRoutes, staffTwoStepRoutes } from './features/two-step/routes';

export const routes = [
  ...patientAuthRoutes,
  ...patientAccountRoutes,
  ...patientTwoStepRoutes,
  ...patientFamilyRoutes,
  ...patientHomeRoutes,
  ...familyRoutes,
  ...patientProviderRoutes,
  ...patientAppointmentRoutes,
  ...patientEarlierTimeRoutes,
  ...patientQueueRoutes,
  ...patientPreregistrationRoutes,
  ...patientMessageRoutes,
  ...patientDocumentRoutes,
  ...patientBroadcastRoutes,
  ...patientDiscountCardRoutes,
  ...patientNotificationRoutes,
  ...patientGuardianshipRoutes,
  ...patientAuditRoutes,
  ...patientDataExportRoutes,

  ...staffAuthRoutes,
  ...staffAccountRoutes,
  ...staffTwoStepRoutes,
  ...staffPatientRoutes,
  ...staffProviderRoutes,
  ...staffAppointmentRoutes,
  ...staffEarlierTimeRoutes,
  ...staffQueueRoutes,
  ...staffPreregistrationRoutes,
  ...staffMessageRoutes,
  ...staffDocumentRoutes,
  ...staffBroadcastRoutes,
  ...staffDiscountCardRoutes,
  ...staffPracticeRoutes,
  ...managerPracticeRoutes,
  ...staffAuditRoutes,
  ...staffImportRoutes,
  ...staffBulkInviteRoutes,
  ...staffReportRoutes,

  ...systemRoutes,
];

export const socketRoutes = [threadSocketRoute, queueSocketRoute, practiceSocketRoute];
