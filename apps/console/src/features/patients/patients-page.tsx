import { useState } from 'react';
import { Route, Routes } from 'react-router';
import { PatientPage } from './patient-page';
import { SearchPage } from './search-page';

export function PatientsPage() {
  // Held above the routes, so that Back restores the search without putting it in the URL.
  const [searchText, setSearchText] = useState('');
  return (
    <Routes>
      <Route index element={<SearchPage searchText={searchText} onSearch={setSearchText} />} />
      <Route path=":id" element={<PatientPage />} />
    </Routes>
  );
}
