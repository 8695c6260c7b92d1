category: design
snippet:
  language: tsx
  code: |
    // Shared Avatar component
    function Avatar({ vet }: { vet: Vet }) {
      const { name, url } = vet;
      return <img src={url} alt={name} />;
    }
issueText: >-
  The shared avatar works for only one kind of person.
options:
  - tone: vague
    text: >-
      I like where `Avatar` is heading. Could it be a bit more flexible, in case our needs evolve?
    note: >-
      "More flexible" could mean sizes, shapes or props, and no need is named.
  - tone: harsh
    text: >-
      A "shared" component that only fits your own page. We do have other people on this team, you
      know.
    note: >-
      It reads selfishness into a prop type and proposes no other.
  - tone: good
    text: >-
      `Avatar` requires a whole `Vet` but reads two fields, so we cannot use it for pet owners.
      Could you take `name` and `url` as props?
    note: >-
      It names a use that is blocked and the two props that would allow it.
