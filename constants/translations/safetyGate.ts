import { defineTranslations } from './defineTranslations';

export const safetyGate = defineTranslations({
  en: {
    sheetTitle: 'Before you look up',
    acknowledge: 'I understand',
    openGuide: 'Read the full guide',
    promptBody: 'Three rules protect your sight. Read them once to open this screen.',
    openSheet: 'Read the three rules',
  },
  es: {
    sheetTitle: 'Antes de mirar al cielo',
    acknowledge: 'Entendido',
    openGuide: 'Leer la guía completa',
    promptBody: 'Tres reglas protegen tu vista. Léelas una vez para abrir esta pantalla.',
    openSheet: 'Leer las tres reglas',
  },
  pt: {
    sheetTitle: 'Antes de olhar para o céu',
    acknowledge: 'Compreendi',
    openGuide: 'Ler o guia completo',
    promptBody: 'Três regras protegem a sua visão. Leia-as uma vez para abrir este ecrã.',
    openSheet: 'Ler as três regras',
  },
  ro: {
    sheetTitle: 'Înainte să privești cerul',
    acknowledge: 'Am înțeles',
    openGuide: 'Citește ghidul complet',
    promptBody: 'Trei reguli îți protejează vederea. Citește-le o dată ca să deschizi acest ecran.',
    openSheet: 'Citește cele trei reguli',
  },
});
