export const SAMPLE_PASSWORD = 'plinth-sample';

export const SAMPLE_PEOPLE = {
  admin: { name: 'Meera Kulkarni', email: 'admin@sahyadri.example' },
};
