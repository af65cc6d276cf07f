export { default } from '@portal/patient/app.json';
