// Import first to reproduce Hermes, which has no Intl.PluralRules.
Reflect.deleteProperty(Intl, 'PluralRules');
