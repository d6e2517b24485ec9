"""Words that do not distinguish one product or firm from another."""

from doseleaf.recalls.words import split_recall_words

CONNECTING_WORDS = frozenset(split_recall_words("a an and by for in n of the to w with"))

# A label's name and a recall's description differ freely in dosage form and unit.
OPTIONAL_NAME_WORDS = (CONNECTING_WORDS - {"a"}) | frozenset(
    split_recall_words(
        """
        caplet capsule cap chewable coated delayed dietary er extended film gelcap injectable
        injection oral release softgel solution supplement suspension tab tablet topical usp
        vegetarian veg veggie
        billion cfu count ct fl g gm iu mcg mg ml oz
        """
    )
)

SALT_WORDS = frozenset(
    split_recall_words(
        """
        acetate besylate bisulfate bitartrate calcium citrate fumarate hbr hcl hydrobromide
        hydrochloride maleate mesylate monohydrate phosphate potassium sodium succinate sulfate
        tartrate
        """
    )
)

GENERIC_FIRM_WORDS = CONNECTING_WORDS | frozenset(
    split_recall_words(
        """
        ag bv co company corp corporation gmbh inc incorporated limited llc llp lp ltd plc private
        pvt sa
        america global international na nj north ny us usa
        brand care consumer distribution distributor division enterprise generic group health
        healthcare holding industries lab laboratories laboratory manufacturing pharm pharma
        pharmaceutical pharmacy product sale service store subsidiary
        """
    )
)

# Many firms use these in product names, so they are not evidence of a brand.
DESCRIPTIVE_WORDS = CONNECTING_WORDS | frozenset(
    split_recall_words(
        """
        acid acne action adult advanced aerosol age aid alcohol all allergy aloe am analgesic
        anesthetic antacid anti antibacterial antibiotic anticavity antidiarrheal antifungal
        antihistamine antimicrobial antiperspirant antipruritic antiseptic arthritis artificial
        assorted athlete baby back balm bar bath berry body broad bubble burn calamine calming care
        cf cherry chest child children citrus classic clean cleanser cleansing clear cold comfort
        complete congestion continuous control cool cooling cough cream daily dandruff day daytime
        decongestant deep defense dental deodorant diaper diarrheal dm dose double drop drowsy dry
        dual dye ear effervescent enema enteric expectorant extra eye face facial fast fever fiber
        first flavor flu fluoride foam foaming foot formula free fresh freshmint fruit fungus gas
        gel gentle grain grape gum hair hand handwash headache healing heartburn hemorrhoidal herbal
        honey hot hour hr hydrating ice infant instant intensive irritation isopropyl itch jelly
        junior kid kit lavender laxative lemon lice lip liquid long lotion low lozenge lubricant
        lubricating magnesia max maximum medicated medicine men menstrual menthol migraine milk
        mineral mini mint mist moisture moisturizer moisturizing motion mouth mouthwash mucus multi
        muscle nasal natural night nighttime non nose oatmeal oil ointment ophthalmic orange organic
        original overnight pad pain patch pe peppermint perspirant petroleum pf pill plus pm powder
        premium prep preservative pro protectant protection pure rapid rash redness reducer regular
        relief reliever relieving remover repair rinse roll rub rubbing runny safety saline
        sanitizer sanitizing scalp scent scrub senna sensitive severe shampoo sheer sickness sinus
        skin sleep soap soft softener soothing sore spearmint spectrum spf sport spray sterile stick
        stimulant stomach stool strength sugar sun sunscreen suppository swab symptom syrup tear
        therapy throat time tinted toenail toothpaste total treatment triple tussin ultimate ultra
        unscented vanilla vapor vera vitamin wart wash water whitening wildberry wintergreen wipe
        women
        """
    )
)
