export { default } from '@portal/patient-web/app.json';
