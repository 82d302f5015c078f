import type { AnxietyType } from '../../account/preferences';
import type { TechniqueId } from '../names';

/** The techniques that suit each anxiety type, best first, each with the reason that is shown. */
export const MATCHES: Record<AnxietyType, { id: TechniqueId; why: string }[]> = {
  generalized: [
    { id: 'solve-or-shelve', why: 'it sorts real problems from “what ifs”' },
    { id: 'decatastrophizing', why: 'it takes you past the worst moment' },
    { id: 'making-room', why: 'it is practice at not knowing yet' },
  ],
  health: [
    { id: 'making-room', why: 'it lets fear be there without another check' },
    { id: 'radical-acceptance', why: 'it eases the hunt for certainty' },
    { id: 'leaves-on-a-stream', why: 'it lets a “what if” go unanswered' },
  ],
  social: [
    { id: 'test-the-fear', why: 'it shows you how people really respond' },
    { id: 'weigh-the-evidence', why: 'it catches mind reading' },
    { id: 'check-the-facts', why: 'it works against the urge to hide' },
  ],
  work: [
    { id: 'solve-or-shelve', why: 'it turns a pile of tasks into one step' },
    { id: 'weigh-the-evidence', why: 'it separates feedback from verdicts' },
    { id: 'tipp', why: 'it helps when pressure peaks' },
  ],
  intrusive: [
    { id: 'leaves-on-a-stream', why: 'it lets a thought pass with no debate' },
    { id: 'making-room', why: 'it helps you feel an urge without obeying it' },
    { id: 'radical-acceptance', why: 'nobody chooses which thoughts turn up' },
  ],
  rumination: [
    { id: 'radical-acceptance', why: 'it loosens the grip of “if only”' },
    { id: 'toward-a-value', why: 'it moves you from replaying to doing' },
    { id: 'leaves-on-a-stream', why: 'it helps you notice the replay starting' },
  ],
  overthinking: [
    { id: 'solve-or-shelve', why: 'it gives thinking a place to stop' },
    { id: 'test-the-fear', why: 'trying it answers what analysis cannot' },
    { id: 'leaves-on-a-stream', why: 'not every thought needs finishing' },
  ],
  chronic: [
    { id: 'solve-or-shelve', why: 'it keeps worry to one part of the day' },
    { id: 'toward-a-value', why: 'it wins back time for what matters' },
    { id: 'test-the-fear', why: 'it tests whether worrying protects you' },
  ],
};
