export const upgrade = {
  title: "Sheaf Pro",
  tagline: "Pay once. No subscription, no account.",
  reasons: {
    projectLimit: "Another project needs Pro",
    memory: "Decision memory needs Pro",
    batchExport: "Batch export needs Pro",
  },
  benefits: {
    projectLimit: {
      title: "Unlimited projects",
      description: "Tidy every folder you have",
    },
    memory: {
      title: "Decision memory",
      description: "Suggestions learn from your choices",
    },
    batchExport: {
      title: "Batch export",
      description: "Several audits in one zip",
    },
  },
  loadingPrice: "Getting the price…",
  buy: "Buy for {{price}}",
  waitingForStore: "Waiting for the store…",
  restore: "Restore purchases",
  unlocked: "Sheaf Pro is unlocked. Thank you!",
  notice: {
    pending:
      "Your payment is pending. Pro unlocks by itself once it is approved.",
    nothingToRestore:
      "Nothing to restore. Check that you are signed in to the store account that bought Pro.",
  },
  owned: {
    title: "You have Sheaf Pro",
    message: "It is yours for good. Thank you!",
  },
} as const;
