// Removes what Node has and Hermes lacks, before the app's modules load.
delete Intl.PluralRules
delete Intl.Segmenter
