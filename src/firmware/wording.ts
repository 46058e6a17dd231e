import {explain, type CallFailure} from 'protocol/failure';
import {strings} from 'strings';
import type {OtaFailure} from './state';

const words = strings.firmware;

/** The protocol's own sentences speak of a device, and this failure is a server's. */
const downloadCause = ({reason}: CallFailure) =>
  reason === 'noSpace' || reason === 'tooLarge' || reason === 'refused'
    ? words.downloadCauses[reason]
    : words.needsInternet;

export function describeFailure(failure: OtaFailure) {
  switch (failure.reason) {
    case 'notDownloaded':
      return {
        title: words.notDownloaded,
        text: `${downloadCause(failure.call)} ${words.unchanged}`,
      };
    case 'notReached':
      return {title: words.notReached, text: explain(failure.call)};
    case 'refused':
      return {title: words.refused, text: words.mayBeBusy(failure.call.status)};
    case 'otherVersion':
      return {
        title: words.otherVersion,
        text: words.stillRuns(failure.running),
      };
    case 'appClosed':
      return {title: words.cutShort, text: words.closedDuring[failure.during]};
    default:
      return words.failures[failure.reason];
  }
}
