import { describeWorkflowStatus } from './violation-status';

test.each([
  [true, 'FIRST NO ACCESS TO RE- INSPECT VIOLATION', 'Open. An inspector couldn’t get in to check it again.'],
  [false, 'VIOLATION CLOSED', 'Closed'],
  [true, 'DEFECT LETTER ISSUED', 'Open. Defect letter issued.'],
  [true, null, 'Open'],
])('describes isOpen %s with the workflow status %s', (isOpen, workflowStatus, text) => {
  expect(describeWorkflowStatus({ isOpen, workflowStatus })).toBe(text);
});
