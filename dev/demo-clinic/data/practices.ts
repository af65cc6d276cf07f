import type { NewPractice, NewStaffMember } from '@portal/domain';
import { ALLERGY_DESK_MEMBER, DESK_MEMBER, MANAGER } from './accounts';

export interface DemoPractice extends NewPractice {
  staff: NewStaffMember[];
  providers: { name: string; specialty: string }[];
}

export const RIVERSIDE: DemoPractice = {
  name: 'Riverside Family Clinic',
  address: '120 River Road',
  city: 'Albany',
  phone: '518-555-0100',
  timeZone: 'America/New_York',
  country: 'US',
  subscribed: true,
  staff: [DESK_MEMBER, MANAGER],
  providers: [
    { name: 'Dr. Amara Osei', specialty: 'Pediatrics' },
    { name: 'Dr. José Álvarez', specialty: 'Family Medicine' },
    { name: 'Dr. Hannah Lindqvist', specialty: 'Internal Medicine' },
    { name: 'Dr. Wei Zhang', specialty: 'Geriatrics' },
    { name: 'Renée Thibault, NP', specialty: 'Family Medicine' },
    { name: 'Dr. Priya Raman', specialty: 'Pediatrics' },
  ],
};

export const RIVERSIDE_AVAILABILITY = {
  officeHours: 'Mon–Fri, 8 AM–5 PM',
  replyTime: '1 business day',
};

export const HUDSON_ALLERGY: DemoPractice = {
  name: 'Hudson Allergy and Asthma',
  address: '48 Ferry Street',
  city: 'Troy',
  phone: '518-555-0111',
  timeZone: 'America/New_York',
  country: 'US',
  subscribed: true,
  staff: [ALLERGY_DESK_MEMBER],
  providers: [
    { name: 'Dr. Zoë Marchetti', specialty: 'Allergy and Immunology' },
    { name: 'Dr. Samuel Adeyemi', specialty: 'Allergy and Immunology' },
    { name: 'Dr. Linh Nguyễn', specialty: 'Pulmonology' },
    { name: 'Dr. Owen Gallagher', specialty: 'Ear, Nose and Throat' },
  ],
};

export const PRACTICES: DemoPractice[] = [
  RIVERSIDE,
  HUDSON_ALLERGY,
  {
    name: 'Mohawk Valley Heart Center',
    address: '900 Union Street',
    city: 'Schenectady',
    phone: '518-555-0122',
    timeZone: 'America/New_York',
    country: 'US',
    subscribed: true,
    staff: [],
    providers: [
      { name: 'Dr. François Bélanger', specialty: 'Cardiology' },
      { name: 'Dr. Leila Farahani', specialty: 'Cardiology' },
      { name: 'Dr. Tomás Ibáñez', specialty: 'Endocrinology' },
      { name: 'Dr. Grace Kimani', specialty: 'Nephrology' },
      { name: 'Dr. Peter Novák', specialty: 'Internal Medicine' },
    ],
  },
  {
    name: 'Springs Women’s Health',
    address: '31 Lake Avenue',
    city: 'Saratoga Springs',
    phone: '518-555-0133',
    timeZone: 'America/New_York',
    country: 'US',
    subscribed: true,
    staff: [],
    providers: [
      { name: 'Dr. Inés Carreño', specialty: 'Obstetrics and Gynecology' },
      { name: 'Dr. Naomi Feldman', specialty: 'Obstetrics and Gynecology' },
      { name: 'Siobhán O’Rourke, CNM', specialty: 'Midwifery' },
      { name: 'Dr. Anjali Mehta', specialty: 'Endocrinology' },
      { name: 'Chloé Dubois, RD', specialty: 'Nutrition' },
    ],
  },
  {
    name: 'Capital Skin and Eye',
    address: '215 Washington Avenue',
    city: 'Albany',
    phone: '518-555-0144',
    timeZone: 'America/New_York',
    country: 'US',
    subscribed: false,
    staff: [],
    providers: [
      { name: 'Dr. Jürgen Müller', specialty: 'Dermatology' },
      { name: 'Dr. Aisha Rahman', specialty: 'Dermatology' },
      { name: 'Dr. Min-jun Park', specialty: 'Ophthalmology' },
      { name: 'Dr. Beatriz Gonçalves', specialty: 'Ophthalmology' },
      { name: 'Dr. Caleb Foster', specialty: 'Optometry' },
    ],
  },
  {
    name: 'Catskill Bone and Joint',
    address: '77 Broadway',
    city: 'Kingston',
    phone: '845-555-0155',
    timeZone: 'America/New_York',
    country: 'US',
    subscribed: false,
    staff: [],
    providers: [
      { name: 'Dr. Søren Dahl', specialty: 'Orthopedics' },
      { name: 'Dr. Monique Baptiste', specialty: 'Orthopedics' },
      { name: 'Dr. Kenji Watanabe', specialty: 'Sports Medicine' },
      { name: 'Dr. Ruth Abramson', specialty: 'Rheumatology' },
      { name: 'Mateo Peña, DPT', specialty: 'Physical Therapy' },
    ],
  },
  {
    name: 'Lakeshore Medical Group',
    address: '640 Clark Street',
    city: 'Chicago',
    phone: '312-555-0166',
    timeZone: 'America/Chicago',
    country: 'US',
    subscribed: false,
    staff: [],
    providers: [
      { name: 'Dr. Łukasz Wójcik', specialty: 'Family Medicine' },
      { name: 'Dr. Imani Brooks', specialty: 'Pediatrics' },
      { name: 'Dr. Elif Öztürk', specialty: 'Neurology' },
      { name: 'Dr. Daniel Rosen', specialty: 'Gastroenterology' },
      { name: 'Dr. Carmen Muñoz', specialty: 'Psychiatry' },
    ],
  },
  {
    name: 'Bayview Community Health',
    address: '1850 Harbor Way',
    city: 'Oakland',
    phone: '510-555-0177',
    timeZone: 'America/Los_Angeles',
    country: 'US',
    subscribed: false,
    staff: [],
    providers: [
      { name: 'Dr. Mei-Ling Chen', specialty: 'Family Medicine' },
      { name: 'Dr. André Toussaint', specialty: 'Internal Medicine' },
      { name: 'Dr. Harpreet Gill', specialty: 'Urology' },
      { name: 'Dr. Lucía Fernández', specialty: 'Psychiatry' },
      { name: 'Dr. Theodore Walsh', specialty: 'Neurology' },
    ],
  },
];
