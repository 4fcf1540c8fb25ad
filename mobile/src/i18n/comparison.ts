import { defineTexts } from './define-texts';

export const useComparisonTexts = defineTexts('comparison', {
  es: {
    name: 'Nombre',
    fit: 'Encaje',
    age: 'Edad',
    height: 'Altura',
    side: 'Lado',
    lastClub: 'Último club',
    marks: 'Marcas',
    distance: 'Distancia',
    actions: 'Acciones',
    unmet: 'No cumple: {{criteria}}',
  },
  en: {
    name: 'Name',
    fit: 'Fit',
    age: 'Age',
    height: 'Height',
    side: 'Side',
    lastClub: 'Last club',
    marks: 'Marks',
    distance: 'Distance',
    actions: 'Actions',
    unmet: 'Does not meet: {{criteria}}',
  },
});
