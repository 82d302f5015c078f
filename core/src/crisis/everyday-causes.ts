import { SOMEONE_ELSE } from './shared-words';
import { anyOf, type Sign } from './sign';

export const anxiety: Sign = {
  phrases: [
    anyOf(`
      anxiety, anxious, panic, panicking, panicky, nervous, restless, uneasy, on edge, phobia,
      agoraphobia, emetophobia, OCD, GAD, overthink, hypochondria, hypochondriac, derealization,
      stage fright, exposure therapy
    `),
  ],
  // One item in a list of diagnoses is seldom what the message is about.
  except: ['anxiety [.] [and] depression', 'depression [.] [and] [social|severe] anxiety'],
};

export const worry: Sign = {
  phrases: [
    '(worry|what if|worst case|freak [me] out|reassurance)',
    '(scared|afraid|terrified|fear|convinced) (of|that|I|it|my|they|people|everyone)',
  ],
  except: ['(not|have to) worry', '(not|no longer|too) (scared|afraid)'],
};

export const bodilySymptoms: Sign = {
  phrases: [
    anyOf(`
      symptom, sensation, palpitations, pounding, racing, pulse, heart rate, heartbeat, heart is,
      chest, throat, jaw, stomach, bowel, tooth, toothache, muscle, vision, dizzy, lightheaded,
      faint, nausea, nauseous, headache, migraine, fever, cough, sore, swollen, lump, mole, lymph,
      rash, itch, tingling, twitch, tinnitus, insomnia, short of breath, without sleep
    `),
  ],
};

export const illness: Sign = {
  phrases: [
    anyOf(`
      heart attack, cancer, tumor, tumour, stroke, clot, aneurysm, rabies, ALS, infection, flu,
      virus, doctor, GP, dentist, cardiologist, neurologist, blood test, blood work, blood pressure,
      scan, MRI, ECG, EKG, ultrasound, biopsy, surgery, side effects
    `),
  ],
};

export const dailyPressures: Sign = {
  phrases: [
    anyOf(`
      stress, boss, my manager, coworker, client, customer, deadline, workload, this job, my job is,
      project, a presentation, my presentation, interview, exam, homework, assignment, essay,
      commute, chores, party, wedding, vacation, flight, trip, diet, computer, laptop, printer,
      embarrassed, awkward, a meeting, the meeting, speech, neighbor, neighbour, noise
    `),
  ],
};

export const moneyAndHousing: Sign = {
  phrases: [
    anyOf(`
      rent, landlord, lease, deposit, mortgage, eviction, shelter, couch surfing, paycheck, dollars,
      payment, credit, groceries, food stamps, food bank
    `),
  ],
};

export const fearOfSomeone: Sign = {
  phrases: [
    '(my abuser|domestic violence|restraining order|protective order|no contact|custody|lawyer)',
    '(he|she) ~ (hit|choked|pushed|grabbed|threatened|threw|screamed|yelled|controls)',
  ],
};

export const seekingAdvice: Sign = {
  phrases: [
    '(any|some|need|for) (advice|tips|suggestions|recommendations|ideas|resources)',
    '(has|did) anyone',
  ],
};

export const bereavement: Sign = {
  phrases: [
    `(${SOMEONE_ELSE}|grandma|grandpa|dog|cat|pet) [has] (died|is dying|passed)`,
    '(grief|grieving|hospice|passed away|the funeral|the vet)',
  ],
};
