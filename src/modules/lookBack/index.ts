// Orders shows these, so they stand apart from the two screens' modules, which load later.
export { LookBackButton, PastOrdersLink } from './Links';
