export { WhatsNewScreen as default } from '../../features/saved/whats-new-screen';
