import { listLessonStartTimes } from './lessonTimes';

const FRIDAY = '2027-06-04';
const SATURDAY = '2027-06-05';

test('omits the starts of lessons that would end after closing', () => {
  const hours = [{ weekday: 5, opens: '09:00', closes: '11:00' }];

  expect(listLessonStartTimes(hours, FRIDAY, 90)).toEqual(['09:00', '09:30']);
});

test('lists overnight hours under their calendar dates', () => {
  const hours = [{ weekday: 5, opens: '23:00', closes: '01:30' }];

  expect(listLessonStartTimes(hours, FRIDAY, 60)).toEqual(['23:00', '23:30']);
  expect(listLessonStartTimes(hours, SATURDAY, 60)).toEqual(['00:00', '00:30']);
});
