id: paris
name: Paris
countryCode: FR
lat: 48.8566
lon: 2.3522
timeZone: Europe/Paris
summary: Great art collections, Gothic churches and café streets lie within a walk of each other along the Seine.
signatureId: paris-eiffel-tower
roomPrices: { backpacker: 95, comfort: 220, luxury: 750 }
districts:
  - { name: Le Marais, lat: 48.8576, lon: 2.3615 }
  - { name: Saint-Germain-des-Prés, lat: 48.8540, lon: 2.3330 }
  - { name: Latin Quarter, lat: 48.8490, lon: 2.3470 }
  - { name: Montmartre, lat: 48.8860, lon: 2.3390 }
  - { name: Opéra, lat: 48.8710, lon: 2.3330 }
  - { name: Champs-Élysées, lat: 48.8710, lon: 2.3040 }
  - { name: Gros-Caillou, lat: 48.8575, lon: 2.3050 }
  - { name: Bastille, lat: 48.8535, lon: 2.3730 }
attractions:
  - id: paris-eiffel-tower
    name: Eiffel Tower
    localName: Tour Eiffel
    category: viewpoints
    kind: tower
    lat: 48.8583
    lon: 2.2945
    address: Champ de Mars, 5 Avenue Anatole France
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 37
    hours: 'Mo-Su 09:30-23:00'
    stepFree: partial
    website: https://www.toureiffel.paris
    description: >-
      Gustave Eiffel's company riveted this iron tower together for the World's Fair of 1889, and
      it was meant to stand for only twenty years. Lifts climb the slanting legs to two broad
      platforms, and another goes on to the summit at 276 metres. The second floor has the more
      useful view, as you can still pick out streets and domes. Expect queues for security and each
      lift.
    highlights:
      - The view from the second floor
      - The glass floor on the first level
      - Five minutes of sparkling lights on the hour after dark
    tips:
      - Summit tickets sell out weeks ahead, so book on the official site.
      - The stairs to the second floor are cheaper and usually have a shorter queue.
    wikidata: Q243
  - id: paris-louvre
    name: Louvre Museum
    localName: Musée du Louvre
    aliases: [Mona Lisa]
    category: museums
    kind: gallery
    lat: 48.8611
    lon: 2.3358
    address: Cour Napoléon, Rue de Rivoli
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 32
    hours: 'Mo,Th,Sa,Su 09:00-18:00; We,Fr 09:00-21:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.louvre.fr
    description: >-
      The former palace of the French kings shows more than 30,000 works, from Mesopotamian
      carvings to the huge Romantic canvases of Delacroix and Géricault. You enter beneath I. M.
      Pei's glass pyramid and choose among three wings. Most people head for the Mona Lisa in the
      Denon wing, which leaves the sculpture courts and Dutch paintings of Richelieu fairly calm.
      Pick two or three departments and let the rest go.
    highlights:
      - The Mona Lisa and Veronese's Wedding at Cana
      - The Winged Victory of Samothrace
      - The Venus de Milo
    tips:
      - Book a timed ticket; residents of the European Economic Area pay less.
      - Wednesday and Friday evenings are quieter.
    wikidata: Q19675
  - id: paris-notre-dame
    name: Notre-Dame Cathedral
    localName: Notre-Dame de Paris
    category: architecture
    kind: church
    lat: 48.8530
    lon: 2.3498
    address: Parvis Notre-Dame, Île de la Cité
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: 'Mo-We,Fr 07:50-19:00; Th 07:50-22:00; Sa,Su 08:15-19:30'
    stepFree: full
    website: https://www.notredamedeparis.fr
    description: >-
      Begun in 1163, the cathedral of Paris lost its roof and spire to fire in April 2019 and
      reopened in December 2024. Cleaning has turned the once sooty interior a pale cream and
      brought back the colours of the side chapels. The three medieval rose windows survived. A
      one-way route leads round the nave and choir; afterwards, cross to the Left Bank to see the
      flying buttresses.
    highlights:
      - The north and south rose windows
      - The Last Judgement over the central door
      - The carved medieval choir screen
    tips:
      - Entry is free; an optional free reservation shortens the wait.
      - The towers need a separate paid ticket, booked online.
    wikidata: Q2981
  - id: paris-musee-d-orsay
    name: Musée d'Orsay
    aliases: [Orsay Museum]
    category: museums
    kind: gallery
    lat: 48.8600
    lon: 2.3265
    address: Esplanade Valéry Giscard d'Estaing
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 16
    hours: 'Tu,We,Fr-Su 09:30-18:00; Th 09:30-21:45; May 01,Dec 25 off'
    stepFree: full
    website: https://www.musee-orsay.fr
    description: >-
      A railway station built for the exhibition of 1900 now holds the national collection of art
      from 1848 to 1914. Sculpture stands where the tracks ran, under a long glazed vault, while
      the top floor is given to Monet, Renoir, Degas, Cézanne and Van Gogh. It is far easier to
      manage than the Louvre, and an afternoon is enough to see the best of it without hurrying.
    highlights:
      - Renoir's Bal du moulin de la Galette
      - Van Gogh's Starry Night over the Rhône
      - The view through the great clock face
    tips:
      - Book a time slot and start on the fifth floor.
      - Tuesdays are crowded, because the Louvre is shut.
    wikidata: Q23402
  - id: paris-sacre-coeur
    name: Sacré-Cœur Basilica
    localName: Basilique du Sacré-Cœur
    aliases: [Sacre Coeur]
    category: architecture
    kind: church
    lat: 48.8867
    lon: 2.3430
    address: '35 Rue du Chevalier de la Barre'
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: 'Mo-Su 06:30-22:30'
    stepFree: partial
    website: https://www.sacre-coeur-montmartre.com
    description: >-
      The white domes on top of Montmartre were begun in 1875, after France's defeat by Prussia,
      and the church was consecrated in 1919. Inside, a vast gold and blue mosaic of Christ fills
      the apse, and prayer has gone on day and night since 1885. Many people come mainly for the
      front steps, from which the roofs of Paris spread out to the southern horizon.
    highlights:
      - The view from the steps
      - The apse mosaic
      - The dome, up about 300 steps, for a fee
    tips:
      - The funicular saves the climb and takes a metro ticket.
      - Walk past the bracelet sellers at the foot of the hill.
    wikidata: Q28785
  - id: paris-arc-de-triomphe
    name: Arc de Triomphe
    category: history
    kind: gate
    lat: 48.8738
    lon: 2.2950
    address: Place Charles de Gaulle
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 22
    hours: 'Apr-Sep Mo,We-Su 10:00-23:00; Apr-Sep Tu 11:00-23:00; Oct-Mar Mo,We-Su 10:00-22:30; Oct-Mar Tu 11:00-22:30; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.paris-arc-de-triomphe.fr
    description: >-
      Napoleon ordered this fifty-metre arch in 1806, after Austerlitz, but it was not finished
      until thirty years later. The names of his battles and generals cover the walls, and France's
      Unknown Soldier lies beneath the vault. A spiral stair of 284 steps leads to the roof, where
      twelve avenues fan out below you and the view runs straight from the Louvre to La Défense.
    highlights:
      - The roof terrace at dusk
      - Rude's relief known as La Marseillaise
      - The rekindling of the flame at 18:30
    tips:
      - Use the underpass from the Champs-Élysées; never cross the roundabout.
      - Walking beneath the arch is free.
  - id: paris-sainte-chapelle
    name: Sainte-Chapelle
    category: architecture
    kind: church
    lat: 48.8554
    lon: 2.3450
    address: '10 Boulevard du Palais'
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 22
    hours: 'Apr-Sep Mo-Su 09:00-19:00; Oct-Mar Mo-Su 09:00-17:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.sainte-chapelle.fr
    description: >-
      Louis IX built this chapel in the 1240s to hold the Crown of Thorns, a relic that had cost
      him more than the building did. From the low, painted ground floor a narrow stair leads to
      the upper chapel, where the walls are almost wholly stained glass. Fifteen windows, each
      fifteen metres tall, tell the Bible in over a thousand scenes. Choose a bright day if you
      can.
    highlights:
      - The thirteenth-century windows of the upper chapel
      - The Apocalypse rose window
    tips:
      - Book a slot and allow time for strict security, as the chapel is inside the law courts.
      - Residents of the European Economic Area pay less.
  - id: paris-conciergerie
    name: Conciergerie
    category: history
    kind: castle
    lat: 48.8560
    lon: 2.3456
    address: '2 Boulevard du Palais'
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 13
    hours: 'Mo-Su 09:30-18:00; May 01,Dec 25 off'
    stepFree: partial
    website: https://www.paris-conciergerie.fr
    description: >-
      Behind the pointed towers on the Seine lies what is left of the medieval royal palace, later
      the most feared prison of the Revolution. The enormous vaulted hall where the king's
      household ate is the finest part. Beyond it are reconstructed cells, a room listing those
      tried during the Terror, and a chapel on the spot where Marie-Antoinette was held before her
      execution in 1793.
    highlights:
      - The Gothic Hall of the Men-at-Arms
      - Marie-Antoinette's memorial chapel
    tips:
      - A joint ticket with the Sainte-Chapelle costs less than two singles.
  - id: paris-versailles
    name: Palace of Versailles
    localName: Château de Versailles
    category: history
    kind: palace
    lat: 48.8047
    lon: 2.1203
    address: Place d'Armes, Versailles
    visitMinutes: 300
    popularity: 4
    paid: true
    price: 35
    hours: 'Apr-Oct Tu-Su 09:00-18:30; Nov-Mar Tu-Su 09:00-17:30; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.chateauversailles.fr
    description: >-
      Louis XIV turned his father's hunting lodge into the seat of French government, and the court
      stayed until 1789. The state rooms lead, usually in a dense crowd, to the 73-metre Hall of
      Mirrors. Outside, Le Nôtre's terraces and fountains run down to the Grand Canal. Leave time
      and energy for the two Trianon palaces and Marie-Antoinette's make-believe hamlet, about half
      an hour's walk from the main building.
    highlights:
      - The Hall of Mirrors
      - The gardens and Grand Canal
      - The Queen's Hamlet
    tips:
      - Take RER C to Versailles Château Rive Gauche and allow most of a day.
      - Book a timed Passport ticket, which covers the whole estate and costs less in winter.
      - The Trianon estate opens at noon.
    wikidata: Q2946
  - id: paris-montmartre
    name: Montmartre
    aliases: [Place du Tertre]
    category: neighbourhoods
    kind: street
    lat: 48.8869
    lon: 2.3411
    wide: true
    address: Place du Tertre and Rue des Abbesses
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      This hilltop village of windmills and cheap studios, annexed by Paris in 1860, housed Renoir,
      Van Gogh and the young Picasso. Portrait painters and tour groups now fill Place du Tertre,
      but the cobbled lanes on the north side stay quiet. Wander down Rue de l'Abreuvoir, pass the
      little vineyard and the Lapin Agile cabaret, and finish among the bakeries and café terraces
      of Rue des Abbesses.
    highlights:
      - Rue de l'Abreuvoir and La Maison Rose
      - The Clos Montmartre vineyard
      - The Art Nouveau metro entrance at Abbesses
    tips:
      - Come before 11:00, in shoes fit for cobbles and stairs.
    wikidata: Q186115
  - id: paris-marais
    name: Le Marais
    category: neighbourhoods
    kind: street
    lat: 48.8576
    lon: 2.3615
    wide: true
    address: Rue des Francs-Bourgeois and Rue des Rosiers
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Haussmann's boulevards largely missed the Marais, so it keeps its narrow streets and the
      seventeenth-century mansions of the nobility, several of them now museums. It is also the old
      Jewish quarter and the centre of gay Paris. Boutiques line Rue des Francs-Bourgeois, falafel
      queues form on Rue des Rosiers, and many a heavy carriage door opens on to a courtyard or
      garden that you are free to enter.
    highlights:
      - Falafel on Rue des Rosiers
      - The courtyard and garden of the Hôtel de Sully
      - The antique shops of Village Saint-Paul
    tips:
      - Most shops open on Sunday; many Jewish businesses shut on Saturday.
  - id: paris-seine-cruise
    name: Seine River Cruise
    localName: Vedettes du Pont Neuf
    category: viewpoints
    kind: boat
    lat: 48.8576
    lon: 2.3405
    address: Square du Vert-Galant, Pont Neuf
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 17
    hours: 'Mo-Su 10:30-22:00'
    website: https://www.vedettesdupontneuf.com
    description: >-
      An hour on the river strings the main monuments together with no walking at all. Boats from
      the tip of the Île de la Cité pass the Louvre and the Orsay, slide under the gilded Pont
      Alexandre III, turn near the Eiffel Tower and come back round Notre-Dame. Several other
      companies run much the same loop from other quays, so use whichever pier suits your day.
    highlights:
      - The Eiffel Tower from the water
      - The passage round the two islands
    tips:
      - Sailings around sunset fill first; bring a layer for the open deck.
      - Boats stop when the river is in flood.
  - id: paris-luxembourg-gardens
    name: Luxembourg Gardens
    localName: Jardin du Luxembourg
    category: nature
    kind: garden
    lat: 48.8469
    lon: 2.3372
    wide: true
    address: Rue de Médicis and Rue de Vaugirard
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Apr-Sep Mo-Su 07:30-20:00; Oct,Mar Mo-Su 08:00-18:00; Nov-Feb Mo-Su 08:15-16:30'
    stepFree: full
    website: https://jardin.senat.fr
    description: >-
      Marie de Médicis laid out these gardens from 1612 beside her new palace, which now houses the
      French Senate. Parisians drag the green metal chairs into the sun round the octagonal pond,
      where children push hired wooden sailing boats with sticks. Further in are chess tables,
      tennis courts, beehives and an orchard of trained pear trees. It is the best place on the
      Left Bank to rest your feet.
    highlights:
      - The shaded Medici Fountain
      - Toy boats on the Grand Bassin
      - The statues of French queens
    tips:
      - The gates shut around dusk, and most lawns are out of bounds.
    wikidata: Q309458
  - id: paris-tuileries
    name: Tuileries Garden
    localName: Jardin des Tuileries
    category: nature
    kind: garden
    lat: 48.8639
    lon: 2.3261
    wide: true
    address: Rue de Rivoli
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: 'Apr,May,Sep Mo-Su 07:00-21:00; Jun-Aug Mo-Su 07:00-23:00; Oct-Mar Mo-Su 07:30-19:30'
    stepFree: full
    website: https://www.louvre.fr
    description: >-
      The formal garden between the Louvre and Place de la Concorde belonged to a palace that was
      burnt in 1871. André Le Nôtre gave it its present plan in 1664: a broad gravel avenue,
      clipped trees, raised terraces and ponds ringed with chairs. Statues by Maillol and Rodin
      stand among the hedges. Walk its length after the museum, with the obelisk and the Arc de
      Triomphe lined up ahead.
    highlights:
      - Reclining chairs by the octagonal pond
      - Maillol's bronzes at the Louvre end
    tips:
      - The gravel is dusty in summer and puddled after rain.
  - id: paris-orangerie
    name: Musée de l'Orangerie
    aliases: [Water Lilies]
    category: museums
    kind: gallery
    lat: 48.8638
    lon: 2.3225
    address: Jardin des Tuileries, Place de la Concorde
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 12.5
    hours: 'Mo,We-Su 09:00-18:00; May 01,Dec 25 off'
    stepFree: full
    website: https://www.musee-orangerie.fr
    description: >-
      Monet offered his great Water Lilies to France after the armistice of 1918 and helped to plan
      the two oval rooms that hold them. The eight compositions curve round you in natural light,
      nearly a hundred metres of pond, willow and reflected cloud. Downstairs is the compact
      collection formed by the dealer Paul Guillaume, with Renoir, Cézanne, Matisse, Modigliani and
      a memorable group of Soutines.
    highlights:
      - The two Water Lilies rooms
      - The Walter-Guillaume collection
    tips:
      - Book ahead; the first slot of the day is the calmest.
    wikidata: Q726781
  - id: paris-champs-elysees
    name: Champs-Élysées
    localName: Avenue des Champs-Élysées
    category: shopping
    kind: street
    lat: 48.8697
    lon: 2.3079
    wide: true
    address: Avenue des Champs-Élysées
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Nearly two kilometres long, the avenue rises from Place de la Concorde to the Arc de Triomphe
      and serves as the route of the Bastille Day parade. The lower half runs through gardens, past
      the Grand and Petit Palais. The upper half is flagship shops, cinemas and expensive café
      terraces. Walk it once for the scale and the view of the arch, but plan to eat elsewhere.
    highlights:
      - The view uphill to the Arc de Triomphe
      - The lit trees from late November
    tips:
      - Watch your pockets in the crowds and on the metro.
    wikidata: Q550
    osmRef: node/4533627787
  - id: paris-palais-garnier
    name: Palais Garnier
    aliases: [Paris Opera, Opéra Garnier]
    category: architecture
    kind: theatre
    lat: 48.8719
    lon: 2.3317
    address: Place de l'Opéra
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 25
    hours: 'Mo-Su 10:00-17:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.operadeparis.fr
    description: >-
      Charles Garnier's opera house, opened in 1875, was designed as much for watching the audience
      as the stage. A daytime ticket lets you climb the marble Grand Staircase and walk the Grand
      Foyer, a gallery of gold, mirrors and chandeliers to rival Versailles. When no rehearsal is
      on you can look into the red auditorium, under the ceiling that Chagall painted in 1964. The
      Phantom's box is number five.
    highlights:
      - The Grand Staircase
      - The Grand Foyer
      - Chagall's ceiling
    tips:
      - Book online and check the calendar, as matinées and building works can limit visits.
      - European Economic Area residents pay less.
    wikidata: Q187840
  - id: paris-latin-quarter
    name: Latin Quarter
    localName: Quartier latin
    category: neighbourhoods
    kind: street
    lat: 48.8510
    lon: 2.3455
    wide: true
    address: Around Rue Saint-Jacques and the Sorbonne
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Students have lived on this slope of the Left Bank since the twelfth century, and the
      language of their lectures gave it its name. Start at the Shakespeare and Company bookshop
      opposite Notre-Dame, look into the Gothic church of Saint-Séverin, and climb past the
      Sorbonne through streets of small cinemas and academic booksellers. The lanes nearest the
      river are touristy; the quarter improves as you go uphill.
    highlights:
      - Shakespeare and Company
      - The twisted column in Saint-Séverin
      - The booksellers' boxes along the quays
    tips:
      - Skip the restaurants with touts on Rue de la Huchette.
  - id: paris-pantheon
    name: Panthéon
    category: history
    kind: monument
    lat: 48.8462
    lon: 2.3461
    address: Place du Panthéon
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 16
    hours: 'Apr-Sep Mo-Su 10:00-18:30; Oct-Mar Mo-Su 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.paris-pantheon.fr
    description: >-
      Designed by Soufflot as a church for Saint Geneviève, this domed neoclassical hall was turned
      by the Revolution into a mausoleum for the nation's great. Voltaire and Rousseau face each
      other in the crypt, and further along lie Victor Hugo, Émile Zola, Marie Curie and Simone
      Veil. Upstairs, a copy of the pendulum with which Foucault showed the earth's rotation in
      1851 swings beneath the dome.
    highlights:
      - Foucault's pendulum
      - The tombs in the crypt
    tips:
      - Step into Saint-Étienne-du-Mont, just behind, for its carved stone rood screen.
  - id: paris-rodin-museum
    name: Rodin Museum
    localName: Musée Rodin
    category: museums
    kind: gallery
    lat: 48.8554
    lon: 2.3158
    address: '77 Rue de Varenne'
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 14
    hours: 'Tu-Su 10:00-18:30; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.musee-rodin.fr
    description: >-
      Auguste Rodin worked in this eighteenth-century mansion, the Hôtel Biron, and left his art to
      the state so that it could be shown here. Marbles, clay studies and plasters fill the
      panelled rooms, one of which is devoted to Camille Claudel. The big bronzes stand outdoors
      among roses and clipped yews, which makes this one of the pleasantest museums in Paris on a
      fine day.
    highlights:
      - The Thinker
      - The Kiss
      - The Gates of Hell
    tips:
      - The garden closes at dusk in winter, so see it first.
    wikidata: Q650519
  - id: paris-invalides
    name: Les Invalides
    localName: Hôtel des Invalides
    aliases: [Napoleon's Tomb, Army Museum, Musée de l'Armée]
    category: history
    kind: palace
    lat: 48.8565
    lon: 2.3127
    address: '129 Rue de Grenelle'
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 17
    hours: 'Mo-Su 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.musee-armee.fr
    description: >-
      Louis XIV founded this huge complex in 1670 as a home for wounded soldiers, and some veterans
      are still cared for here. Under the gilded dome Napoleon lies in a massive red stone
      sarcophagus, set in an open circular crypt. The same ticket covers the Army Museum round the
      main courtyard, with halls of royal armour and a thorough French account of the two world
      wars.
    highlights:
      - Napoleon's tomb
      - The royal armour
      - The scale models of fortified towns
    tips:
      - Enter from Place Vauban if the tomb is your main aim.
  - id: paris-trocadero
    name: Trocadéro
    localName: Place du Trocadéro
    category: viewpoints
    kind: square
    lat: 48.8623
    lon: 2.2881
    address: Place du Trocadéro et du 11 Novembre
    visitMinutes: 25
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The terrace between the two curved wings of the Palais de Chaillot, built for the exhibition
      of 1937, faces the Eiffel Tower squarely across the Seine. This is where the classic
      photograph is taken. Gilded statues line the sides, and steps lead down past a long fountain
      basin to the Pont d'Iéna, making it the best way to approach the tower on foot from the
      metro.
    highlights:
      - The head-on view of the Eiffel Tower
      - The Warsaw Fountain
    tips:
      - Come early for space, or after dark for the lights.
      - Ignore the cup games and petition bearers.
    wikidata: Q1759903
  - id: paris-place-des-vosges
    name: Place des Vosges
    category: architecture
    kind: square
    lat: 48.8556
    lon: 2.3656
    address: Place des Vosges
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Henri IV's royal square was inaugurated in 1612 and has barely changed: thirty-six matching
      houses of red brick and pale stone, with steep slate roofs and an arcade running underneath.
      The garden in the middle has four fountains, clipped limes and lawns that you may sit on in
      the warmer months. Victor Hugo lived at number 6 for sixteen years, and his apartment is now
      a museum.
    highlights:
      - The vaulted arcades
      - Victor Hugo's apartment, free and closed on Mondays
    tips:
      - A door in the south-west corner leads to the garden of the Hôtel de Sully.
      - The central garden is locked at night.
    wikidata: Q898629
  - id: paris-picasso-museum
    name: Picasso Museum
    localName: Musée Picasso
    category: museums
    kind: gallery
    lat: 48.8597
    lon: 2.3624
    address: '5 Rue de Thorigny'
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 16
    hours: 'Tu-Su 09:30-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.museepicassoparis.fr
    description: >-
      When Picasso died, his heirs paid their inheritance tax in art, so this museum owns the works
      that he chose to keep. Paintings, sculptures, ceramics and sketchbooks from every period
      rotate through the Hôtel Salé, a grand Marais mansion built for a collector of the salt tax.
      It has fewer famous pictures than you might expect, but shows better than anywhere how
      restlessly he worked.
    highlights:
      - The sculptures made from found objects
      - Portraits of Dora Maar and Marie-Thérèse Walter
      - The carved main staircase
    tips:
      - Displays change often, so check what is on show.
    wikidata: Q743206
  - id: paris-carnavalet
    name: Carnavalet Museum
    localName: Musée Carnavalet
    category: museums
    kind: museum
    lat: 48.8574
    lon: 2.3627
    address: '23 Rue de Sévigné'
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Tu-Su 10:00-18:00; Jan 01,May 01,Dec 25 off'
    stepFree: partial
    website: https://www.carnavalet.paris.fr
    description: >-
      The history of Paris fills two joined mansions in the Marais, one of them the home of the
      letter writer Madame de Sévigné. It begins with a hall of old shop signs and goes on through
      whole rooms rescued from demolished buildings. The galleries on the Revolution are the
      strongest, with belongings of the imprisoned royal family and a model of the Bastille cut
      from one of its stones.
    highlights:
      - Mucha's Art Nouveau shop for the jeweller Fouquet
      - The furniture of Proust's bedroom
      - The Revolution galleries
    tips:
      - The permanent collection is free; special exhibitions are not.
    wikidata: Q640447
  - id: paris-cluny-museum
    name: Cluny Museum
    localName: Musée de Cluny
    category: museums
    kind: museum
    lat: 48.8506
    lon: 2.3433
    address: '28 Rue du Sommerard'
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 12
    hours: 'Tu-Su 09:30-18:15; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.musee-moyenage.fr
    description: >-
      France's national museum of the Middle Ages occupies a fifteenth-century abbots' residence
      built against the remains of Roman baths. Its treasure is The Lady and the Unicorn, six red
      tapestries woven around 1500 and hung together in one dim room. Look also for the stone heads
      of the kings of Judah, knocked off Notre-Dame during the Revolution and found buried in a
      courtyard in 1977.
    wikidata: Q1124095
  - id: paris-catacombs
    name: Paris Catacombs
    localName: Catacombes de Paris
    aliases: [Catacombs of Paris]
    category: history
    kind: cave
    lat: 48.8340
    lon: 2.3325
    address: '1 Avenue du Colonel Henri Rol-Tanguy'
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 31
    hours: 'Tu-Su 09:45-20:30; Jan 01,May 01,Dec 25 off'
    stepFree: none
    website: https://www.catacombes.paris.fr
    description: >-
      From 1786 the city emptied its overflowing graveyards into disused limestone quarries twenty
      metres below ground. The bones of several million people were later stacked into neat walls
      of skulls and femurs, with sombre verses carved between them. The one-way route runs for
      about a kilometre and a half through low, damp tunnels. It is unsuitable for anyone who
      dislikes confined spaces, and can upset young children.
    highlights:
      - The inscription over the ossuary door
      - The barrel-shaped pillar of bones
    tips:
      - Book online, as slots often sell out.
      - There are 131 steps down and 112 up, and it is 14°C all year.
    wikidata: Q28924
  - id: paris-pere-lachaise
    name: Père Lachaise Cemetery
    localName: Cimetière du Père-Lachaise
    category: history
    kind: cemetery
    lat: 48.8611
    lon: 2.3942
    wide: true
    address: Boulevard de Ménilmontant
    visitMinutes: 105
    popularity: 3
    paid: false
    hours: 'Mo-Fr 08:00-17:30; Sa 08:30-17:30; Su 09:00-17:30'
    stepFree: none
    description: >-
      Opened in 1804, the largest cemetery inside Paris is a wooded hillside town of the dead, with
      cobbled avenues, street signs and some 70,000 tombs. Chopin, Oscar Wilde, Édith Piaf, Proust
      and Jim Morrison draw most of the visitors. The pleasure lies as much in the older sections
      between them, where mossy family chapels lean among tree roots and stone mourners weep over
      forgotten bankers.
    highlights:
      - Epstein's tomb for Oscar Wilde
      - Chopin's grave
      - The Communards' Wall
    tips:
      - Enter from Gambetta metro to walk downhill, and photograph the map at the gate.
  - id: paris-galeries-lafayette
    name: Galeries Lafayette
    localName: Galeries Lafayette Haussmann
    category: shopping
    kind: shops
    lat: 48.8736
    lon: 2.3321
    address: '40 Boulevard Haussmann'
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Sa 10:00-20:30; Su 11:00-20:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://haussmann.galerieslafayette.com
    description: >-
      Even people who hate shopping should step inside this department store to look up. A
      stained-glass dome of 1912 rises 43 metres above the perfume counters, ringed by gilded
      balconies like the boxes of a theatre. Escalators lead past the fashion floors to a free roof
      terrace behind the opera house, with the Eiffel Tower beyond. The food hall is in a separate
      building across the boulevard.
    highlights:
      - The Art Nouveau dome
      - The roof terrace
      - The giant tree from mid-November
    tips:
      - The roof can close in bad weather.
  - id: paris-palais-royal
    name: Palais-Royal
    aliases: [Buren's Columns]
    category: architecture
    kind: garden
    lat: 48.8637
    lon: 2.3370
    address: Place Colette
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Apr-Sep Mo-Su 08:30-22:30; Oct-Mar Mo-Su 08:30-20:30'
    stepFree: full
    website: https://www.domaine-palais-royal.fr
    description: >-
      Cardinal Richelieu's palace is now government offices, but its courtyard and garden are open
      to all and surprisingly quiet for somewhere so near the Louvre. Children climb on Daniel
      Buren's black and white striped columns, which caused a scandal in 1986. Beyond them, rows of
      limes and a fountain are enclosed by eighteenth-century arcades, once full of gambling dens
      and now of small, costly shops.
    highlights:
      - Buren's striped columns
      - The arcaded garden
    tips:
      - Leave at the north end for Galerie Vivienne, a covered passage with mosaic floors.
    wikidata: Q329948
  - id: paris-saint-germain-des-pres
    name: Saint-Germain-des-Prés
    category: neighbourhoods
    kind: cafe
    lat: 48.8540
    lon: 2.3335
    wide: true
    address: Boulevard Saint-Germain
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Sartre and Simone de Beauvoir wrote in the cafés here, and jazz filled the cellars after the
      war. Fashion shops have since replaced many of the publishers, but the quarter is still good
      for an aimless walk. See the painted interior of the ancient abbey church, the galleries of
      Rue de Seine and tiny Place de Furstemberg, then decide whether a terrace seat at the Flore
      is worth the price.
    highlights:
      - The abbey church
      - Café de Flore and Les Deux Magots
      - Delacroix's murals in Saint-Sulpice
    tips:
      - Many galleries shut on Sunday and Monday.
  - id: paris-canal-saint-martin
    name: Canal Saint-Martin
    category: nightlife
    kind: bars
    lat: 48.8722
    lon: 2.3642
    wide: true
    address: Quai de Valmy and Quai de Jemmapes
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      Dug in the early nineteenth century to bring water and freight into the city, the canal steps
      through north-east Paris by way of locks, swing bridges and arched iron footbridges. On warm
      evenings its edges are lined with people sharing pizza and wine. The side streets hold small
      wine bars and bistros with a mostly local crowd, making for a gentler night out than Bastille
      or Pigalle.
    highlights:
      - The footbridges by the Hôtel du Nord
      - Wine bars around Rue de Lancry
    tips:
      - Walk from République or Jacques Bonsergent metro; the quays are unfenced.
  - id: paris-pigalle
    name: Pigalle and the Moulin Rouge
    aliases: [Pigalle]
    category: nightlife
    kind: bars
    lat: 48.8830
    lon: 2.3350
    wide: true
    address: Boulevard de Clichy and Rue Frochot
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      The red windmill of the Moulin Rouge has turned over Place Blanche since 1889, and the cancan
      is still danced there nightly. Boulevard de Clichy, outside, is a strip of neon and sex
      shops. The better evening is just south of Place Pigalle, where old hostess bars have become
      cocktail bars, or east along the boulevard, where La Cigale and Le Trianon put on live bands.
    highlights:
      - The Moulin Rouge lit up
      - Cocktail bars on Rue Frochot
    tips:
      - Cabaret tickets are sold separately and need booking.
      - Avoid any club with a tout at the door.
  - id: paris-enfants-rouges-market
    name: Marché des Enfants Rouges
    category: food
    kind: market
    lat: 48.8628
    lon: 2.3619
    address: '39 Rue de Bretagne'
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Tu-Sa 08:30-20:30; Su 08:30-17:00'
    stepFree: partial
    description: >-
      The oldest surviving food market in Paris dates from the early seventeenth century and takes
      its name from the red uniforms of a nearby orphanage. It hides behind an iron gate in the
      upper Marais. A few stalls still sell vegetables and flowers, but most people come for lunch:
      Moroccan couscous, Japanese bento, Lebanese wraps or small plates with wine, eaten elbow to
      elbow at shared tables.
    highlights:
      - Couscous and mint tea
      - The cheese shops and bakeries of Rue de Bretagne
    tips:
      - Arrive by noon to find a seat, above all at weekends.
  - id: paris-rue-montorgueil
    name: Rue Montorgueil
    category: food
    kind: restaurants
    lat: 48.8648
    lon: 2.3468
    wide: true
    address: Rue Montorgueil
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Su 08:00-23:00'
    stepFree: full
    description: >-
      Oysters once came down this street on their way to the central market of Les Halles. The
      market has gone, but the largely pedestrian street is still lined with fishmongers, cheese
      shops, greengrocers and café terraces. Stohrer, at number 51, has been selling pastries since
      1730 and is credited with the rum baba. Gather a picnic in the morning, or come for an early
      evening drink.
    highlights:
      - A rum baba from Stohrer
      - The church of Saint-Eustache at the southern end
    tips:
      - Many food shops close on Sunday afternoon and Monday.
  - id: paris-rue-mouffetard
    name: Rue Mouffetard
    category: food
    kind: street
    lat: 48.8419
    lon: 2.3497
    wide: true
    address: Rue Mouffetard
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Tu-Sa 09:00-19:30; Su 09:00-13:00'
    description: >-
      Following the line of a Roman road, this narrow street runs downhill behind the Panthéon. The
      top end, by Place de la Contrescarpe, where Hemingway lived round the corner, is crêpe stands
      and student bars that stay open late. The bottom end, near the church of Saint-Médard, is a
      proper market street of cheese, roast chickens, fish and fruit, at its best on Saturday and
      Sunday mornings.
    wikidata: Q2112543
    osmRef: node/6239517889
  - id: paris-saint-ouen-flea-market
    name: Saint-Ouen Flea Market
    localName: Marché aux puces de Saint-Ouen
    category: shopping
    kind: market
    lat: 48.9025
    lon: 2.3425
    wide: true
    address: Rue des Rosiers, Saint-Ouen
    visitMinutes: 150
    popularity: 2
    paid: false
    hours: 'Sa,Su 10:00-18:00; Mo 11:00-17:00'
    website: https://www.pucesdeparissaintouen.com
    description: >-
      Just beyond the northern ring road, about a dozen separate markets make up one of the largest
      gatherings of antique dealers anywhere. Vernaison is a maze of alleys selling postcards,
      linen and keyrings; Paul Bert Serpette has the designer furniture; Dauphine has books and
      records. Bargains are rare, but the browsing is excellent. Walk straight past the trainer
      stalls near Porte de Clignancourt, keeping a hand on your bag.
  - id: paris-buttes-chaumont
    name: Parc des Buttes-Chaumont
    category: nature
    kind: park
    lat: 48.8800
    lon: 2.3830
    wide: true
    address: Rue Botzaris
    visitMinutes: 75
    popularity: 2
    paid: false
    hours: 'Mo-Su 07:00-20:00'
    stepFree: partial
    description: >-
      Napoleon III's engineers turned a gypsum quarry and rubbish dump into this steep, theatrical
      park in 1867. A small round temple perches on a cliff above an artificial lake, and the
      sloping lawns look across to Sacré-Cœur. Locals come to run and picnic, and few tourists make
      the journey. The island and some paths have been fenced off because of unstable rock, but
      there is plenty left to walk.
  - id: paris-cite-des-sciences
    name: Cité des Sciences et de l'Industrie
    category: family
    kind: science
    lat: 48.8956
    lon: 2.3881
    address: '30 Avenue Corentin Cariou'
    visitMinutes: 180
    popularity: 2
    paid: true
    price: 15
    hours: 'Tu-Sa 10:00-18:00; Su 10:00-19:00; Jan 01,May 01,Dec 25 off'
    stepFree: full
    website: https://www.cite-sciences.fr
    description: >-
      Built inside the shell of an unfinished abattoir complex at La Villette, this very large
      science museum has hands-on galleries on subjects such as sound, the brain and space, along
      with a planetarium. A real submarine and the mirrored Géode sphere stand outside. For younger
      children the draw is the Cité des Enfants, which runs in timed sessions with its own ticket
      and should be booked ahead.
    wikidata: Q1094338
