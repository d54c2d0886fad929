import { defineTranslations } from './defineTranslations';

export const common = defineTranslations({
  en: {
    back: 'Back',
    close: 'Close',
    continue: 'Continue',
    retry: 'Try again',
    openSettings: 'Open settings',
    goHome: 'Go to Home',
    openFailed: 'This phone could not open that.',
    tabs: { home: 'Home', spots: 'Spots', sky: 'Sky', weather: 'Weather', more: 'More' },
    crash: {
      title: 'Something went wrong',
      body: 'Your places and reminders are safe. Try again to carry on.',
    },
    notFound: {
      title: 'Nothing at this link',
      body: 'The link may be incomplete. Ask for it again, or start from Home.',
    },
    storage: {
      writeFailed: 'Your latest changes are not saved yet. Free some space on this phone.',
      unreadable:
        'One of your saved items could not be read. It has been kept aside, and the rest are intact.',
    },
  },
  es: {
    back: 'Atrás',
    close: 'Cerrar',
    continue: 'Continuar',
    retry: 'Reintentar',
    openSettings: 'Abrir ajustes',
    goHome: 'Ir a Inicio',
    openFailed: 'Este teléfono no ha podido abrirlo.',
    tabs: { home: 'Inicio', spots: 'Lugares', sky: 'Cielo', weather: 'Tiempo', more: 'Más' },
    crash: {
      title: 'Algo ha fallado',
      body: 'Tus lugares y avisos están a salvo. Reinténtalo para seguir.',
    },
    notFound: {
      title: 'Este enlace no lleva a nada',
      body: 'Puede que el enlace esté incompleto. Pídelo de nuevo o empieza desde Inicio.',
    },
    storage: {
      writeFailed: 'Tus últimos cambios aún no se han guardado. Libera espacio en el teléfono.',
      unreadable:
        'No se ha podido leer uno de tus datos guardados. Se ha apartado y el resto está intacto.',
    },
  },
  pt: {
    back: 'Voltar',
    close: 'Fechar',
    continue: 'Continuar',
    retry: 'Tentar de novo',
    openSettings: 'Abrir definições',
    goHome: 'Ir para o Início',
    openFailed: 'Não foi possível abrir neste telemóvel.',
    tabs: { home: 'Início', spots: 'Locais', sky: 'Céu', weather: 'Tempo', more: 'Mais' },
    crash: {
      title: 'Algo correu mal',
      body: 'Os seus locais e lembretes estão a salvo. Tente de novo para continuar.',
    },
    notFound: {
      title: 'Esta ligação não leva a nada',
      body: 'A ligação pode estar incompleta. Peça-a de novo ou comece pelo Início.',
    },
    storage: {
      writeFailed: 'As últimas alterações ainda não foram guardadas. Liberte espaço no telemóvel.',
      unreadable:
        'Não foi possível ler um dos seus dados guardados. Foi posto de parte e o resto está intacto.',
    },
  },
  ro: {
    back: 'Înapoi',
    close: 'Închide',
    continue: 'Continuă',
    retry: 'Reîncearcă',
    openSettings: 'Deschide setările',
    goHome: 'Mergi la Acasă',
    openFailed: 'Nu s-a putut deschide pe acest telefon.',
    tabs: { home: 'Acasă', spots: 'Locuri', sky: 'Cer', weather: 'Vreme', more: 'Mai mult' },
    crash: {
      title: 'Ceva nu a mers bine',
      body: 'Locurile și mementourile tale sunt în siguranță. Reîncearcă pentru a continua.',
    },
    notFound: {
      title: 'Linkul nu duce nicăieri',
      body: 'Linkul poate fi incomplet. Cere-l din nou sau pornește de la Acasă.',
    },
    storage: {
      writeFailed: 'Ultimele modificări nu sunt încă salvate. Eliberează spațiu pe telefon.',
      unreadable:
        'Un element salvat nu a putut fi citit. A fost pus deoparte, iar restul sunt intacte.',
    },
  },
});
