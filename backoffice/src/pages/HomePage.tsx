import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { useStaffMember } from '../context/SessionContext';

export function HomePage(): ReactElement {
  const isPharmacist = useStaffMember().role === 'pharmacist';
  return <Navigate to={isPharmacist ? '/review' : '/dispatch'} replace />;
}
