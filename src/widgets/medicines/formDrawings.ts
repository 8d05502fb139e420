import type { MedicineForm } from '../../features/medicines/medicine';
import type { Drawing } from '../../shared/theme/drawings';

export const FORM_DRAWINGS: Record<MedicineForm, Drawing> = {
  tablet: { name: 'round', primaryColor: 'white', secondaryColor: 'white' },
  capsule: { name: 'capsule', primaryColor: 'red', secondaryColor: 'white' },
  liquid: { name: 'liquid', primaryColor: 'brown', secondaryColor: 'white' },
  injection: { name: 'injection', primaryColor: 'lilac', secondaryColor: 'white' },
  drops: { name: 'drops', primaryColor: 'blue', secondaryColor: 'white' },
  inhaler: { name: 'inhaler', primaryColor: 'blue', secondaryColor: 'white' },
  other: { name: 'box', primaryColor: 'green', secondaryColor: 'white' },
};
