/** Each standard form, then the words that are read as it. Apostrophes are already gone. */
export const SPELLINGS: Record<string, string> = {
  // Contractions
  'i am': 'im iam',
  'i have': 'ive',
  'i will': 'ill',
  'i would': 'id',
  'it is': 'its',
  'it will': 'itll',
  'it would': 'itd',
  'that is': 'thats',
  'there is': 'theres',
  'what is': 'whats',
  'he is': 'hes',
  'she is': 'shes',
  'life is': 'lifes',
  'today is': 'todays',
  'tonight is': 'tonights',
  'they are': 'theyre',
  'they will': 'theyll',
  'they would': 'theyd',
  'you are': 'youre',
  'you will': 'youll',
  'you would': 'youd',
  'could have': 'couldve',
  'should have': 'shouldve',
  'would have': 'wouldve',
  'are not': 'arent',
  'can not': 'cant cannot cnt',
  'could not': 'couldnt',
  'did not': 'didnt',
  'do not': 'dont dnt',
  'does not': 'doesnt',
  'had not': 'hadnt',
  'has not': 'hasnt',
  'have not': 'havent',
  'is not': 'isnt aint',
  'should not': 'shouldnt',
  'was not': 'wasnt werent',
  'will not': 'wont',
  'would not': 'wouldnt',

  // Contractions with a space for the apostrophe
  am: 'm',
  do: 'don',
  not: 't',

  // Shorthand
  'going to': 'gonna gunna gona',
  'have to': 'gotta',
  'i am going to': 'imma ima',
  'i do not know': 'idk',
  'i do not care': 'idc',
  'i do not want to': 'idw',
  'right now': 'rn',
  'try to': 'tryna',
  'want to': 'wanna wana',
  'a lot': 'alot',
  about: 'abt bout',
  because: 'bc cuz coz',
  kilometre: 'km',
  overdose: 'od oding oded overdoes',
  tonight: 'tonite 2nite 2night',
  you: 'u',

  // Written as one word or two
  'any more': 'anymore anymor',
  'good bye': 'goodbye goodbyes',
  'i want': 'iwant',
  'kill my self': 'killmyself',
  'my self': 'myself myslef mysef meself myselff mysel myslf',
  'no one': 'nobody noone',
  'self harm': 'selfharm selfharming selfharmed',

  // Misspellings, and disguises learnt on sites that filter these words
  suicide:
    'sucide suicde suiside suacide suicied suidice sicide sucuide suicie su1cide su1c1de sewerslide',
  suicidal:
    'sucidal suicdal suisidal suicidial suicidle sicidal su1c1dal suicdial sucidial suicial',
  kill: 'kil kll k1ll kiling',
  disappear: 'dissapear disapear dissappear',
  burden: 'burdon berden',
  want: 'wnat wnt',

  // Forms that the stemmer does not join
  die: 'dying dieing diee d1e',
  a: 'an',
  anyone: 'anybody',
  buy: 'bought',
  drink: 'drank',
  everyone: 'everybody',
  feel: 'felt',
  find: 'found',
  get: 'got gotten',
  give: 'gave given',
  hang: 'hung',
  hold: 'held',
  lose: 'lost loose loosing',
  make: 'made',
  off: 'offing offed',
  say: 'said',
  someone: 'somebody',
  stand: 'stood',
  take: 'took taken',
  think: 'thought thoughts thinkin thnking thiking',
  tie: 'tied tying',
  try: 'tried tries',
  wake: 'woke woken',
  was: 'were',
  write: 'wrote written',
};

/** Skipped, so that "I just really want to die" is read as "I want to die". */
export const FILLER_WORDS = `
  absolute absolutely actual actually already also always badly basically bloody complete
  completely constantly currently damn deeply definitely desperately effing even eventually ever
  extremely fcking finally fing fking freaking fuckin fucking genuinely goddamn honestly incredibly
  jsut jus just kinda legit literally lowkey maybe often painlessly peacefully probably quietly
  quite really rlly rly seriously simply so sometimes sorta still such total totally truly
  utterly very
`;
