import { defineTranslations } from './defineTranslations';

export const forecast = defineTranslations({
  en: {
    period: 'At the eclipse hour',
    figure: 'cloud around maximum',
    atMaximum: 'Forecast at maximum, {{time}}',
    verdict: {
      clear: 'Clear sky',
      mostlyClear: 'Mostly clear',
      partlyCloudy: 'Partly cloudy',
      mostlyCloudy: 'Mostly cloudy',
      overcast: 'Overcast',
      highCloud: 'Thin, high cloud',
    },
    value: {
      cloud: 'Cloud',
      low: 'Low',
      mid: 'Mid',
      high: 'High',
      rain: 'Rain',
      visibility: 'Visibility',
      temperature: 'Temperature',
    },
    hourly: {
      title: 'Hour by hour',
      subtitle: 'Cloud cover in %',
      expand: 'Show hourly details',
      collapse: 'Hide hourly details',
      legend:
        'Low and mid cloud hide the Sun; high cloud usually only veils it. Rain is the chance in the hour before. A dash means unknown.',
    },
    highCloud: {
      title: 'The cloud is only high and thin',
      body: 'High cloud usually softens the view rather than hiding it, unless the Sun is low. It is not a filter: you still need eclipse glasses.',
    },
    heat: {
      hot: 'Strong heat: up to {{temperature}}',
      extreme: 'Dangerous heat: up to {{temperature}}',
      advice:
        'Wait in the shade, cover your head and drink water often. Leave nobody in a parked car. If someone is confused or faints, cool them and call emergency services.',
    },
    uncertain: {
      longRange_one: 'Uncertain: {{count}} day ahead',
      longRange_other: 'Uncertain: {{count}} days ahead',
      disagreement: 'Uncertain: models differ',
    },
    models: {
      agree: 'The models agree',
      disagree: 'The models disagree',
      unknown: 'Too few models to compare',
      subtitle: 'Cloud at maximum in each weather model',
      missing: 'no forecast',
      origin: { ECMWF: 'European', ICON: 'German', GFS: 'American' },
      longRangeAdvice:
        'This far ahead a cloud forecast can change completely, even when models agree. Decide in the last two or three days.',
      disagreementAdvice:
        'It could go either way. Keep a second spot ready and check again in a few hours.',
    },
    nearby: {
      title: 'Clearer nearby',
      subtitle: 'Forecast cloud at recommended spots within {{radius}} in a straight line',
      noneTitle: 'Nothing clearer nearby',
      noneBody: 'No recommended spot within {{radius}} has a clearly better forecast.',
      allSpots: 'See all spots',
    },
  },
  es: {
    period: 'A la hora del eclipse',
    figure: 'de nubes en torno al máximo',
    atMaximum: 'Previsión en el máximo, {{time}}',
    verdict: {
      clear: 'Cielo despejado',
      mostlyClear: 'Poco nuboso',
      partlyCloudy: 'Nubes y claros',
      mostlyCloudy: 'Muy nuboso',
      overcast: 'Cielo cubierto',
      highCloud: 'Nubes altas',
    },
    value: {
      cloud: 'Nubes',
      low: 'Bajas',
      mid: 'Medias',
      high: 'Altas',
      rain: 'Lluvia',
      visibility: 'Visibilidad',
      temperature: 'Temperatura',
    },
    hourly: {
      title: 'Hora a hora',
      subtitle: 'Nubosidad en %',
      expand: 'Ver detalle',
      collapse: 'Ocultar detalle',
      legend:
        'Las nubes bajas y medias tapan el Sol; las altas suelen solo velarlo. La lluvia es la probabilidad en la hora anterior. Un guion indica que no hay dato.',
    },
    highCloud: {
      title: 'Solo hay nubes altas y finas',
      body: 'Las nubes altas suelen difuminar la vista sin ocultarla, salvo con el Sol bajo. No son un filtro: sigues necesitando gafas de eclipse.',
    },
    heat: {
      hot: 'Calor intenso: hasta {{temperature}}',
      extreme: 'Calor peligroso: hasta {{temperature}}',
      advice:
        'Espera a la sombra, cúbrete la cabeza y bebe agua a menudo. No dejes a nadie en un coche aparcado. Si alguien se desorienta o se desmaya, refréscalo y llama a emergencias.',
    },
    uncertain: {
      longRange_one: 'Incierta: a {{count}} día vista',
      longRange_other: 'Incierta: a {{count}} días vista',
      disagreement: 'Incierta: los modelos difieren',
    },
    models: {
      agree: 'Los modelos coinciden',
      disagree: 'Los modelos no coinciden',
      unknown: 'Faltan modelos para comparar',
      subtitle: 'Nubes en el máximo según cada modelo',
      missing: 'sin previsión',
      origin: { ECMWF: 'europeo', ICON: 'alemán', GFS: 'estadounidense' },
      longRangeAdvice:
        'Con tanta antelación, la previsión de nubes puede cambiar por completo aunque los modelos coincidan. Decide en los dos o tres últimos días.',
      disagreementAdvice:
        'Puede pasar cualquier cosa. Ten preparado otro lugar y vuelve a mirar en unas horas.',
    },
    nearby: {
      title: 'Más despejado cerca',
      subtitle: 'Nubes previstas en lugares recomendados a menos de {{radius}} en línea recta',
      noneTitle: 'Nada más despejado cerca',
      noneBody:
        'Ningún lugar recomendado a menos de {{radius}} tiene una previsión claramente mejor.',
      allSpots: 'Ver todos los lugares',
    },
  },
  pt: {
    period: 'À hora do eclipse',
    figure: 'de nuvens perto do máximo',
    atMaximum: 'Previsão no máximo, {{time}}',
    verdict: {
      clear: 'Céu limpo',
      mostlyClear: 'Pouco nublado',
      partlyCloudy: 'Nuvens e abertas',
      mostlyCloudy: 'Muito nublado',
      overcast: 'Céu encoberto',
      highCloud: 'Nuvens altas',
    },
    value: {
      cloud: 'Nuvens',
      low: 'Baixas',
      mid: 'Médias',
      high: 'Altas',
      rain: 'Chuva',
      visibility: 'Visibilidade',
      temperature: 'Temperatura',
    },
    hourly: {
      title: 'Hora a hora',
      subtitle: 'Nebulosidade em %',
      expand: 'Ver detalhe',
      collapse: 'Ocultar detalhe',
      legend:
        'As nuvens baixas e médias tapam o Sol; as altas costumam apenas velá-lo. A chuva é a probabilidade na hora anterior. Um traço indica um valor desconhecido.',
    },
    highCloud: {
      title: 'Só há nuvens altas e finas',
      body: 'As nuvens altas costumam esbater a vista sem a esconder, exceto com o Sol baixo. Não são um filtro: continua a precisar de óculos de eclipse.',
    },
    heat: {
      hot: 'Calor intenso: até {{temperature}}',
      extreme: 'Calor perigoso: até {{temperature}}',
      advice:
        'Espere à sombra, cubra a cabeça e beba água com frequência. Não deixe ninguém num carro estacionado. Se alguém ficar confuso ou desmaiar, arrefeça-o e ligue para a emergência.',
    },
    uncertain: {
      longRange_one: 'Incerta: a {{count}} dia',
      longRange_other: 'Incerta: a {{count}} dias',
      disagreement: 'Incerta: os modelos divergem',
    },
    models: {
      agree: 'Os modelos concordam',
      disagree: 'Os modelos discordam',
      unknown: 'Faltam modelos para comparar',
      subtitle: 'Nuvens no máximo segundo cada modelo',
      missing: 'sem previsão',
      origin: { ECMWF: 'europeu', ICON: 'alemão', GFS: 'norte-americano' },
      longRangeAdvice:
        'Com tanta antecedência, a previsão de nuvens pode mudar por completo, mesmo que os modelos concordem. Decida nos últimos dois ou três dias.',
      disagreementAdvice:
        'Tudo pode acontecer. Tenha um segundo local preparado e volte a ver daqui a umas horas.',
    },
    nearby: {
      title: 'Mais limpo por perto',
      subtitle: 'Nuvens previstas em locais recomendados até {{radius}} em linha reta',
      noneTitle: 'Nada mais limpo por perto',
      noneBody: 'Nenhum local recomendado até {{radius}} tem uma previsão claramente melhor.',
      allSpots: 'Ver todos os locais',
    },
  },
  ro: {
    period: 'La ora eclipsei',
    figure: 'nori în jurul maximului',
    atMaximum: 'Prognoza la maxim, {{time}}',
    verdict: {
      clear: 'Cer senin',
      mostlyClear: 'Mai mult senin',
      partlyCloudy: 'Parțial noros',
      mostlyCloudy: 'Mai mult noros',
      overcast: 'Cer acoperit',
      highCloud: 'Nori înalți',
    },
    value: {
      cloud: 'Nori',
      low: 'Joși',
      mid: 'Medii',
      high: 'Înalți',
      rain: 'Ploaie',
      visibility: 'Vizibilitate',
      temperature: 'Temperatură',
    },
    hourly: {
      title: 'Oră de oră',
      subtitle: 'Nebulozitate în %',
      expand: 'Arată detaliile',
      collapse: 'Ascunde detaliile',
      legend:
        'Norii joși și medii ascund Soarele; cei înalți de obicei doar îl voalează. Ploaia este probabilitatea din ora precedentă. Liniuța înseamnă valoare necunoscută.',
    },
    highCloud: {
      title: 'Sunt doar nori înalți și subțiri',
      body: 'Norii înalți de obicei estompează imaginea fără să o ascundă, dacă Soarele nu este jos. Nu sunt un filtru: ai nevoie în continuare de ochelari de eclipsă.',
    },
    heat: {
      hot: 'Caniculă: până la {{temperature}}',
      extreme: 'Căldură periculoasă: până la {{temperature}}',
      advice:
        'Așteaptă la umbră, acoperă-ți capul și bea des apă. Nu lăsa pe nimeni într-o mașină parcată. Dacă cineva este confuz sau leșină, răcorește-l și sună la urgențe.',
    },
    uncertain: {
      longRange_one: 'Nesigură: cu o zi înainte',
      longRange_few: 'Nesigură: cu {{count}} zile înainte',
      longRange_other: 'Nesigură: cu {{count}} de zile înainte',
      disagreement: 'Nesigură: modelele diferă',
    },
    models: {
      agree: 'Modelele sunt de acord',
      disagree: 'Modelele nu sunt de acord',
      unknown: 'Prea puține modele de comparat',
      subtitle: 'Norii la maxim în fiecare model meteo',
      missing: 'fără prognoză',
      origin: { ECMWF: 'european', ICON: 'german', GFS: 'american' },
      longRangeAdvice:
        'Cu atâta timp înainte, prognoza norilor se poate schimba complet, chiar dacă modelele sunt de acord. Decide în ultimele două-trei zile.',
      disagreementAdvice:
        'Orice este posibil. Pregătește un loc de rezervă și verifică din nou peste câteva ore.',
    },
    nearby: {
      title: 'Mai senin în apropiere',
      subtitle: 'Norii prognozați în locuri recomandate, la cel mult {{radius}} în linie dreaptă',
      noneTitle: 'Nimic mai senin în apropiere',
      noneBody: 'Niciun loc recomandat pe o rază de {{radius}} nu are o prognoză clar mai bună.',
      allSpots: 'Vezi toate locurile',
    },
  },
});
